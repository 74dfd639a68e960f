export type ById<Entity> = Readonly<Record<string, Entity>>;

export const indexById = <Entity extends { id: string }>(
  entities: readonly Entity[],
): ById<Entity> => Object.fromEntries(entities.map((entity) => [entity.id, entity]));

/** Returns the same object when nothing differs, so nothing is saved or drawn again. */
export const withEntities = <Entity extends { id: string }>(
  all: ById<Entity>,
  entities: readonly Entity[],
): ById<Entity> =>
  entities.every((entity) => all[entity.id] === entity) ? all : { ...all, ...indexById(entities) };

export const withoutIds = <Entity>(all: ById<Entity>, ids: readonly string[]): ById<Entity> => {
  const removed = new Set(ids.filter((id) => id in all));
  if (removed.size === 0) return all;
  return Object.fromEntries(Object.entries(all).filter(([id]) => !removed.has(id)));
};
