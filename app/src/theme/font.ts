export const fontFamily = 'Roboto';
