export const INDEX_TABLES = ``;
