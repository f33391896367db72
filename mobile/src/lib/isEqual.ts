import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares plain data all the way down. */
export const isEqual = (a: unknown, b: unknown): boolean => replaceEqualDeep(a, b) === a;
