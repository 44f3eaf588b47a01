import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: string) {
  let drawCount = 0;
  const getFraction = () =>
    createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const getInteger = (exclusiveMax: number) => Math.floor(getFraction() * exclusiveMax);
  return {
    getFraction,
    getInteger,
    /** Returns undefined for an empty list. */
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)],
    pickWeighted<Name extends string>(weights: Record<Name, number>): Name {
      const names = Object.entries<number>(weights).flatMap(([name, weight]) =>
        Array<string>(weight).fill(name),
      );
      return names[getInteger(names.length)] as Name;
    },
  };
}
