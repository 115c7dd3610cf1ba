-- A side that has nothing unread has seen the other's messages. One that has, saw those that it answered.
UPDATE "threads" SET
  "last_sender" = CASE WHEN coalesce("last"."by_holder", 0) > coalesce("last"."by_caller", 0) THEN 'holder' ELSE 'caller' END,
  "seen_by_caller" = coalesce((
    SELECT max("seq") FROM "messages"
    WHERE "thread_id" = "threads"."id" AND "sender_user_id" IS DISTINCT FROM "caller_user_id"
      AND (NOT "unread_for_caller" OR "seq" < "last"."by_caller")
  ), 0),
  "seen_by_holder" = coalesce((
    SELECT max("seq") FROM "messages"
    WHERE "thread_id" = "threads"."id" AND "sender_user_id" = "caller_user_id"
      AND (NOT "unread_for_holder" OR "seq" < "last"."by_holder")
  ), 0)
FROM (
  SELECT "thread_id" AS "of_thread",
    max("seq") FILTER (WHERE "sender_user_id" = "caller_user_id") AS "by_caller",
    max("seq") FILTER (WHERE "sender_user_id" IS DISTINCT FROM "caller_user_id") AS "by_holder"
  FROM "messages" JOIN "threads" ON "threads"."id" = "thread_id" GROUP BY "thread_id"
) AS "last"
WHERE "last"."of_thread" = "threads"."id";
