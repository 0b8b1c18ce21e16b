-- The row with the highest id is the business's current snapshot.
CREATE TABLE rate_snapshots (
    business_id uuid NOT NULL REFERENCES businesses (id),
    id bigint GENERATED ALWAYS AS IDENTITY,
    base text NOT NULL REFERENCES currencies (code),
    -- Currency code to the decimal string that the owner typed.
    quotes jsonb NOT NULL,
    -- Currency code to 'multiply' or 'divide'.
    quote_directions jsonb NOT NULL,
    created_by uuid NOT NULL REFERENCES staff_members (id),
    fetched_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (business_id, id)
);

CREATE TRIGGER rate_snapshots_are_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON rate_snapshots
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE pair_rates (
    business_id uuid NOT NULL REFERENCES businesses (id),
    base text NOT NULL REFERENCES currencies (code),
    quote text NOT NULL REFERENCES currencies (code),
    position integer NOT NULL,
    buy_rate text NOT NULL,
    sell_rate text NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (business_id, base, quote),
    CONSTRAINT currencies_differ CHECK (base <> quote),
    CONSTRAINT buy_is_at_most_sell CHECK (buy_rate::numeric <= sell_rate::numeric)
);

-- One row for each completed import, so that a repeated request gets the first one's result.
CREATE TABLE imports (
    business_id uuid NOT NULL REFERENCES businesses (id),
    id uuid NOT NULL,
    account_count integer NOT NULL,
    skipped_count integer NOT NULL,
    created_by uuid NOT NULL REFERENCES staff_members (id),
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (business_id, id)
);
