export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 8, card: 12, sheet: 24, round: 999 };

export const MIN_TOUCH_SIZE = 48;
