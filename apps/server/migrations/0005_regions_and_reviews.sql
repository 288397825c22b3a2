-- The routines, which run after this, put back the triggers and the rows.
DROP FUNCTION IF EXISTS relist_changed CASCADE;--> statement-breakpoint
DELETE FROM "listings";--> statement-breakpoint
CREATE TABLE "shortlists" (
	"client_id" uuid NOT NULL,
	"therapist_id" uuid NOT NULL,
	"saved_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "shortlists_client_id_therapist_id_pk" PRIMARY KEY("client_id","therapist_id")
);
--> statement-breakpoint
ALTER TABLE "shortlists" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reviews" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"shown_credentials" jsonb,
	"last_rejection" text
);
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "town" text NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "licensed_in" text[] NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "countries" text[] NOT NULL;--> statement-breakpoint
ALTER TABLE "therapist_profiles" ADD COLUMN "licensed_in" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "therapist_profiles" ADD COLUMN "town" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "therapist_profiles" ADD COLUMN "fees" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "therapist_profiles" ADD COLUMN "away_until" date;--> statement-breakpoint
ALTER TABLE "shortlists" ADD CONSTRAINT "shortlists_client_id_profiles_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlists" ADD CONSTRAINT "shortlists_therapist_id_profiles_id_fk" FOREIGN KEY ("therapist_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shortlists_by_therapist" ON "shortlists" USING btree ("therapist_id");--> statement-breakpoint
CREATE INDEX "listings_by_region" ON "listings" USING gin ("licensed_in");--> statement-breakpoint
ALTER TABLE "therapist_profiles" ADD CONSTRAINT "licensed_in_holds_iso_codes_in_capitals" CHECK ("therapist_profiles"."licensed_in"::text ~ '^[{]([}]|([A-Z]{2}(-[A-Z]{2,3})?[,}])+)$');--> statement-breakpoint
CREATE POLICY "clients_own" ON "shortlists" AS PERMISSIVE FOR ALL TO public USING ("shortlists"."client_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("shortlists"."client_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
INSERT INTO "reviews" ("user_id", "last_rejection")
SELECT "user_id", coalesce("rejection_reason", 'No reason was given.')
FROM "therapist_profiles" WHERE "verification" = 'rejected';--> statement-breakpoint
-- Gives a code to each therapist whose whole text names one region beyond doubt.
WITH names (code, name) AS (VALUES
  ('AD','andorra'), ('AE','uae'), ('AE','united arab emirates'), ('AF','afghanistan'),
  ('AG','antigua and barbuda'), ('AI','anguilla'), ('AL','albania'), ('AM','armenia'),
  ('AO','angola'), ('AQ','antarctica'), ('AR','argentina'), ('AS','american samoa'),
  ('AT','austria'), ('AU','australia'), ('AU-ACT','australian capital territory'),
  ('AU-NSW','new south wales'), ('AU-NT','northern territory'), ('AU-QLD','queensland'),
  ('AU-SA','south australia'), ('AU-TAS','tasmania'), ('AU-VIC','victoria'),
  ('AU-WA','western australia'), ('AW','aruba'), ('AX','aland islands'), ('AZ','azerbaijan'),
  ('BA','bosnia and herzegovina'), ('BB','barbados'), ('BD','bangladesh'), ('BE','belgium'),
  ('BF','burkina faso'), ('BG','bulgaria'), ('BH','bahrain'), ('BI','burundi'), ('BJ','benin'),
  ('BL','st barthelemy'), ('BM','bermuda'), ('BN','brunei'), ('BO','bolivia'),
  ('BQ','caribbean netherlands'), ('BR','brazil'), ('BS','bahamas'), ('BT','bhutan'),
  ('BV','bouvet island'), ('BW','botswana'), ('BY','belarus'), ('BZ','belize'), ('CA','canada'),
  ('CA-AB','alberta'), ('CA-BC','british columbia'), ('CA-MB','manitoba'),
  ('CA-NB','new brunswick'), ('CA-NL','newfoundland and labrador'), ('CA-NS','nova scotia'),
  ('CA-NT','northwest territories'), ('CA-NU','nunavut'), ('CA-ON','ontario'),
  ('CA-PE','prince edward island'), ('CA-QC','quebec'), ('CA-SK','saskatchewan'),
  ('CA-YT','yukon'), ('CC','cocos keeling islands'), ('CD','congo kinshasa'),
  ('CF','central african republic'), ('CG','congo brazzaville'), ('CH','switzerland'),
  ('CH-AG','aargau'), ('CH-AI','appenzell innerrhoden'), ('CH-AR','appenzell ausserrhoden'),
  ('CH-BE','bern'), ('CH-BL','basel landschaft'), ('CH-BS','basel stadt'), ('CH-FR','fribourg'),
  ('CH-GE','geneva'), ('CH-GL','glarus'), ('CH-GR','graubunden'), ('CH-JU','jura'),
  ('CH-LU','lucerne'), ('CH-NE','neuchatel'), ('CH-NW','nidwalden'), ('CH-OW','obwalden'),
  ('CH-SG','sankt gallen'), ('CH-SH','schaffhausen'), ('CH-SO','solothurn'), ('CH-SZ','schwyz'),
  ('CH-TG','thurgau'), ('CH-TI','ticino'), ('CH-UR','uri'), ('CH-VD','vaud'),
  ('CH-VS','valais'), ('CH-ZG','zug'), ('CH-ZH','zurich'), ('CI','cote divoire'),
  ('CK','cook islands'), ('CL','chile'), ('CM','cameroon'), ('CN','china'), ('CO','colombia'),
  ('CR','costa rica'), ('CU','cuba'), ('CV','cape verde'), ('CW','curacao'),
  ('CX','christmas island'), ('CY','cyprus'), ('CZ','czech republic'), ('CZ','czechia'),
  ('DE','germany'), ('DJ','djibouti'), ('DK','denmark'), ('DM','dominica'),
  ('DO','dominican republic'), ('DZ','algeria'), ('EC','ecuador'), ('EE','estonia'),
  ('EG','egypt'), ('EH','western sahara'), ('ER','eritrea'), ('ES','spain'), ('ET','ethiopia'),
  ('FI','finland'), ('FJ','fiji'), ('FK','falkland islands'), ('FM','micronesia'),
  ('FO','faroe islands'), ('FR','france'), ('GA','gabon'), ('GB','uk'), ('GB','united kingdom'),
  ('GB-ENG','england'), ('GB-NIR','northern ireland'), ('GB-SCT','scotland'),
  ('GB-WLS','wales'), ('GD','grenada'), ('GE','georgia'), ('GF','french guiana'),
  ('GG','guernsey'), ('GH','ghana'), ('GI','gibraltar'), ('GL','greenland'), ('GM','gambia'),
  ('GN','guinea'), ('GP','guadeloupe'), ('GQ','equatorial guinea'), ('GR','greece'),
  ('GS','south georgia and south sandwich islands'), ('GT','guatemala'), ('GU','guam'),
  ('GW','guinea bissau'), ('GY','guyana'), ('HK','hong kong'),
  ('HM','heard and mcdonald islands'), ('HN','honduras'), ('HR','croatia'), ('HT','haiti'),
  ('HU','hungary'), ('ID','indonesia'), ('IE','ireland'), ('IE','republic of ireland'),
  ('IL','israel'), ('IM','isle of man'), ('IN','india'),
  ('IO','british indian ocean territory'), ('IQ','iraq'), ('IR','iran'), ('IS','iceland'),
  ('IT','italy'), ('JE','jersey'), ('JM','jamaica'), ('JO','jordan'), ('JP','japan'),
  ('KE','kenya'), ('KG','kyrgyzstan'), ('KH','cambodia'), ('KI','kiribati'), ('KM','comoros'),
  ('KN','st kitts and nevis'), ('KP','north korea'), ('KR','south korea'), ('KW','kuwait'),
  ('KY','cayman islands'), ('KZ','kazakhstan'), ('LA','laos'), ('LB','lebanon'),
  ('LC','st lucia'), ('LI','liechtenstein'), ('LK','sri lanka'), ('LR','liberia'),
  ('LS','lesotho'), ('LT','lithuania'), ('LU','luxembourg'), ('LV','latvia'), ('LY','libya'),
  ('MA','morocco'), ('MC','monaco'), ('MD','moldova'), ('ME','montenegro'), ('MF','st martin'),
  ('MG','madagascar'), ('MH','marshall islands'), ('MK','north macedonia'), ('ML','mali'),
  ('MM','myanmar burma'), ('MN','mongolia'), ('MO','macao'), ('MP','northern mariana islands'),
  ('MQ','martinique'), ('MR','mauritania'), ('MS','montserrat'), ('MT','malta'),
  ('MU','mauritius'), ('MV','maldives'), ('MW','malawi'), ('MX','mexico'), ('MY','malaysia'),
  ('MZ','mozambique'), ('NA','namibia'), ('NC','new caledonia'), ('NE','niger'),
  ('NF','norfolk island'), ('NG','nigeria'), ('NI','nicaragua'), ('NL','netherlands'),
  ('NO','norway'), ('NP','nepal'), ('NR','nauru'), ('NU','niue'), ('NZ','new zealand'),
  ('OM','oman'), ('PA','panama'), ('PE','peru'), ('PF','french polynesia'),
  ('PG','papua new guinea'), ('PH','philippines'), ('PK','pakistan'), ('PL','poland'),
  ('PM','st pierre and miquelon'), ('PN','pitcairn islands'), ('PR','puerto rico'),
  ('PS','palestinian territories'), ('PT','portugal'), ('PW','palau'), ('PY','paraguay'),
  ('QA','qatar'), ('RE','reunion'), ('RO','romania'), ('RS','serbia'), ('RU','russia'),
  ('RW','rwanda'), ('SA','saudi arabia'), ('SB','solomon islands'), ('SC','seychelles'),
  ('SD','sudan'), ('SE','sweden'), ('SG','singapore'), ('SH','st helena'), ('SI','slovenia'),
  ('SJ','svalbard and jan mayen'), ('SK','slovakia'), ('SL','sierra leone'),
  ('SM','san marino'), ('SN','senegal'), ('SO','somalia'), ('SR','suriname'),
  ('SS','south sudan'), ('ST','sao tome and principe'), ('SV','el salvador'),
  ('SX','sint maarten'), ('SY','syria'), ('SZ','eswatini'), ('TC','turks and caicos islands'),
  ('TD','chad'), ('TF','french southern territories'), ('TG','togo'), ('TH','thailand'),
  ('TJ','tajikistan'), ('TK','tokelau'), ('TL','timor leste'), ('TM','turkmenistan'),
  ('TN','tunisia'), ('TO','tonga'), ('TR','turkey'), ('TR','turkiye'),
  ('TT','trinidad and tobago'), ('TV','tuvalu'), ('TW','taiwan'), ('TZ','tanzania'),
  ('UA','ukraine'), ('UG','uganda'), ('UM','us outlying islands'), ('US','united states'),
  ('US','united states of america'), ('US','us'), ('US','usa'), ('US-AK','alaska'),
  ('US-AL','alabama'), ('US-AR','arkansas'), ('US-AZ','arizona'), ('US-CA','california'),
  ('US-CO','colorado'), ('US-CT','connecticut'), ('US-DC','district of columbia'),
  ('US-DC','washington dc'), ('US-DE','delaware'), ('US-FL','florida'), ('US-GA','georgia'),
  ('US-HI','hawaii'), ('US-IA','iowa'), ('US-ID','idaho'), ('US-IL','illinois'),
  ('US-IN','indiana'), ('US-KS','kansas'), ('US-KY','kentucky'), ('US-LA','louisiana'),
  ('US-MA','massachusetts'), ('US-MD','maryland'), ('US-ME','maine'), ('US-MI','michigan'),
  ('US-MN','minnesota'), ('US-MO','missouri'), ('US-MS','mississippi'), ('US-MT','montana'),
  ('US-NC','north carolina'), ('US-ND','north dakota'), ('US-NE','nebraska'),
  ('US-NH','new hampshire'), ('US-NJ','new jersey'), ('US-NM','new mexico'), ('US-NV','nevada'),
  ('US-NY','new york'), ('US-OH','ohio'), ('US-OK','oklahoma'), ('US-OR','oregon'),
  ('US-PA','pennsylvania'), ('US-RI','rhode island'), ('US-SC','south carolina'),
  ('US-SD','south dakota'), ('US-TN','tennessee'), ('US-TX','texas'), ('US-UT','utah'),
  ('US-VA','virginia'), ('US-VT','vermont'), ('US-WA','washington'),
  ('US-WA','washington state'), ('US-WI','wisconsin'), ('US-WV','west virginia'),
  ('US-WY','wyoming'), ('UY','uruguay'), ('UZ','uzbekistan'), ('VA','vatican city'),
  ('VC','st vincent and grenadines'), ('VE','venezuela'), ('VG','british virgin islands'),
  ('VI','us virgin islands'), ('VN','vietnam'), ('VU','vanuatu'), ('WF','wallis and futuna'),
  ('WS','samoa'), ('YE','yemen'), ('YT','mayotte'), ('ZA','south africa'), ('ZM','zambia'),
  ('ZW','zimbabwe')
), spellings (code, spelling) AS (
  -- A licence in these three countries is for one state, and the three names are also other places.
  SELECT code, name FROM names
  WHERE code NOT IN ('CA', 'CH', 'US') AND name NOT IN ('jersey', 'victoria', 'washington')
  UNION SELECT code, lower(replace(code, '-', ' ')) FROM names WHERE code LIKE '%-%'
  UNION SELECT code, kind || ' of ' || name FROM names, unnest('{state,province,canton}'::text[]) AS kind
  WHERE code LIKE '%-%'
  UNION SELECT state.code, state.name || ' ' || country.name
  FROM names AS state JOIN names AS country ON state.code LIKE country.code || '-%'
), certain AS (
  SELECT spelling, array_agg(code) AS codes FROM spellings GROUP BY spelling HAVING count(*) = 1
)
UPDATE "therapist_profiles" SET "licensed_in" = codes FROM certain
WHERE spelling = regexp_replace(btrim(regexp_replace(
  lower(regexp_replace(normalize("licence_region", NFKD), '[\u0300-\u036f''’.]', '', 'g')),
  '[\s,()-]+', ' ', 'g')), '^the ', '');
