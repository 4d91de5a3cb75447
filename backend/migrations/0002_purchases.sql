CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"environment" text NOT NULL,
	"purchase_key" text NOT NULL,
	"user_id" uuid,
	"claimed_at" timestamp (3) with time zone,
	"product_id" text,
	"transaction_id" text,
	"purchased_at" timestamp (3) with time zone,
	"status" text NOT NULL,
	"version" bigint NOT NULL,
	"refund_version" bigint,
	CONSTRAINT "purchases_store_environment_purchase_key_pk" PRIMARY KEY("store","environment","purchase_key")
);
--> statement-breakpoint
CREATE TABLE "voided_purchase_polls" (
	"package_name" text PRIMARY KEY NOT NULL,
	"polled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");