export const DRIVE_TABLES = ``;
