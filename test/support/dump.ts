/** Every document by collection and id, as the database stood at one instant. */
export async function dump(db) {
  const collections = await db.listCollections();
  const read = async (transaction, collection) => {
    const { docs } = await transaction.get(collection);
    return [collection.id, Object.fromEntries(docs.map((one) => [one.id, one.data()]))];
  };
  return db.runTransaction(
    async (transaction) =>
      Object.fromEntries(await Promise.all(collections.map((one) => read(transaction, one)))),
    { readOnly: true },
  );
}
