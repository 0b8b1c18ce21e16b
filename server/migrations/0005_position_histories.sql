-- A cache, derived from entries, of what each business owed and was owed on each past day.
-- src/reports/positions/ rebuilds it; deleting its rows only makes summaries slower.
CREATE TABLE position_histories (
    business_id uuid PRIMARY KEY REFERENCES businesses (id),
    -- The history includes every transaction up to this number, and ends on last_date.
    last_sequence_number bigint NOT NULL,
    last_date date NOT NULL
);

CREATE TABLE position_changes (
    business_id uuid NOT NULL REFERENCES position_histories ON DELETE CASCADE,
    posting_date date NOT NULL,
    currency text COLLATE "C" NOT NULL,
    -- The day's change in the sum of the positive balances, and in the sum of all balances.
    owed_to_customers_minor numeric NOT NULL,
    net_minor numeric NOT NULL,
    PRIMARY KEY (business_id, posting_date, currency)
);
