export const formFillScreens = <></>;
