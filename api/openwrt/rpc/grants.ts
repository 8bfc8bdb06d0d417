/** The methods that a sign-in is granted on each object. Either may end in a wildcard. */
export type Grants = Record<string, string[]>;

const fits = (pattern: string, name: string): boolean =>
  pattern.endsWith('*') ? name.startsWith(pattern.slice(0, -1)) : pattern === name;

export const isGranted = (grants: Grants, object: string, method: string): boolean =>
  Object.entries(grants).some(
    ([objects, methods]) => fits(objects, object) && methods.some((one) => fits(one, method)),
  );
