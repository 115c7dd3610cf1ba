-- The rule of search changed. The server indexes again each name that has no grams.
UPDATE "companies" SET "name_grams" = '{}';
