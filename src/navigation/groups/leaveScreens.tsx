export const leaveTab = <></>;

export const leaveScreens = <></>;
