export function insertFeatureRequest(db, featureRequest) {
  return db
    .insertInto('featureRequests')
    .values(featureRequest)
    .returningAll()
    .executeTakeFirstOrThrow();
}
