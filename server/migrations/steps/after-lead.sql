-- A waiting send used to carry its own copy of the category's name.
INSERT INTO "deleted_categories" ("greeting_id", "owner_user_id", "category_name")
SELECT ("picked"->>'greetingId')::uuid, "companies"."owner_user_id", "picked"->>'categoryName'
FROM (SELECT "send"->'body'->'categoryWhenPosted' AS "picked", "send"->'body'->>'companyId' AS "company_id" FROM "waiting_sends") AS "waiting"
JOIN "companies" ON "companies"."id"::text = "waiting"."company_id"
WHERE "picked"->>'categoryName' IS NOT NULL AND "companies"."owner_user_id" IS NOT NULL
  AND NOT EXISTS (SELECT FROM "greetings" WHERE "greetings"."id"::text = "picked"->>'greetingId')
ON CONFLICT DO NOTHING;