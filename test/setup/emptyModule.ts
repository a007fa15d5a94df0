// Replaces CSS imports, which only Metro can compile.
export {};
