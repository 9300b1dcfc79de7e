export const stageEditor = {};
