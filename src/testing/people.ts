/** The signed-in user of `renderScreen`. */
export const MAYA = { id: 'user-maya', name: 'Maya Okafor' };
export const DANIEL = { id: 'user-daniel', name: 'Daniel Reyes' };
export const LENA = { id: 'user-lena', name: 'Lena Weber' };
export const PRIYA = { id: 'user-priya', name: 'Priya Nair' };
export const SOFIA = { id: 'user-sofia', name: 'Sofia Lind' };
