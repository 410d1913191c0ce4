/** A whole number with its thousands marked. In a string, write `{{count, number}}`. */
export const grouped = (whole: string | number): string =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
