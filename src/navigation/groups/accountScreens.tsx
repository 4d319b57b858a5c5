export const signedOutScreens = <></>;

export const passwordChangeScreens = <></>;

export const settingsTab = <></>;

export const accountScreens = <></>;
