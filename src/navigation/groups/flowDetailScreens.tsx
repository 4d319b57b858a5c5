export const flowDetailScreens = <></>;
