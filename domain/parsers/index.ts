export * from './bank';
export * from './coordinates';
export * from './identity';
export * from './numbers';
export { parseOrThrow, type Parser, type ParseResult } from './parser';
export * from './phone';
export * from './text';
