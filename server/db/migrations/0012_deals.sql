CREATE TABLE deals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  city_id uuid NOT NULL REFERENCES cities ON DELETE CASCADE,
  title text NOT NULL,
  provider text NOT NULL,
  discount_text text NOT NULL,
  code text CHECK (code <> ''),
  url text CHECK (url ~* '^https://'),
  -- The last valid day, in the city's time zone.
  valid_until date NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (code IS NOT NULL OR url IS NOT NULL)
);
CREATE INDEX ON deals (valid_until) WHERE active;
CREATE INDEX ON deals (city_id);
CREATE INDEX ON deals (created_at, id);

CREATE TABLE redemptions (
  deal_id uuid REFERENCES deals ON DELETE CASCADE,
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  redeemed_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (deal_id, user_id)
);
CREATE INDEX ON redemptions (user_id);
