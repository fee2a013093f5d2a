// A closed page runs nothing, and an open one has its socket, so a browser keeps no inbox token.

const nothing = async (): Promise<void> => undefined;

export { nothing as catchUp, nothing as disableCatchUp, nothing as enableCatchUp };
