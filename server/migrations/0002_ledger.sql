-- The structs in src/ledger/rows.rs list the columns of accounts, balances, transactions and
-- entries in table order. Change both together.

CREATE TYPE transaction_type AS ENUM ('deposit', 'withdrawal', 'exchange', 'transfer');
CREATE TYPE commission_type AS ENUM ('none', 'fixed', 'percent');
CREATE TYPE rate_direction AS ENUM ('multiply', 'divide');

-- Every write of a business updates its row here first, which serializes those writes.
CREATE TABLE ledger_counters (
    business_id uuid PRIMARY KEY REFERENCES businesses (id),
    version bigint NOT NULL DEFAULT 0,
    last_sequence_number bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 20);

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses (id),
    -- The value of ledger_counters.version at the last change. It orders the change feed.
    version bigint NOT NULL,
    transaction_count bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    archived boolean NOT NULL DEFAULT false,
    -- A deleted account keeps its row, so that the change feed can report it.
    deleted boolean NOT NULL DEFAULT false,
    name text NOT NULL,
    search_name text NOT NULL,
    phone text,
    id_number text,
    note text,
    CONSTRAINT deleted_account_has_no_transactions CHECK (NOT deleted OR transaction_count = 0)
) WITH (fillfactor = 80);

-- version is not indexed: every transaction changes it, and PostgreSQL can then update the row
-- within its page, with no new index entries to write or to vacuum.
CREATE INDEX accounts_by_business ON accounts (business_id);

CREATE TABLE balances (
    account_id uuid NOT NULL REFERENCES accounts (id),
    currency text COLLATE "C" NOT NULL,
    amount_minor bigint NOT NULL CHECK (abs(amount_minor) <= 9000000000000000),
    PRIMARY KEY (account_id, currency)
) WITH (fillfactor = 80);

CREATE VIEW accounts_with_balances AS
SELECT a AS account,
       ARRAY(SELECT b FROM balances b WHERE b.account_id = a.id ORDER BY b.currency) AS balances
FROM accounts a;

-- transactions and entries have no foreign keys, which would cost a query each on every write.
-- The rows that they name are never deleted, and verify-ledger checks the accounts.
CREATE TABLE transactions (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL,
    client_id uuid NOT NULL,
    sequence_number bigint NOT NULL,
    account_id uuid NOT NULL,
    to_account_id uuid,
    amount_minor bigint NOT NULL,
    commission_minor bigint NOT NULL,
    -- The signed effect on account_id in currency.
    net_minor bigint NOT NULL,
    to_amount_minor bigint,
    created_by uuid NOT NULL,
    approved_by uuid,
    created_at timestamptz NOT NULL,
    occurred_at timestamptz NOT NULL,
    posting_date date NOT NULL,
    -- The date of created_at in the business's time zone.
    received_date date NOT NULL,
    type transaction_type NOT NULL,
    commission_type commission_type NOT NULL,
    rate_direction rate_direction,
    is_opening_balance boolean NOT NULL,
    currency text COLLATE "C" NOT NULL,
    to_currency text COLLATE "C",
    commission_value text NOT NULL,
    rate text,
    replaced_transaction_id uuid,
    replacement_transaction_id uuid,
    voided_at timestamptz,
    voided_by uuid,
    void_posting_date date,
    void_reason text,
    memo text,
    search_memo text,
    memo_ngrams smallint[],
    CONSTRAINT amounts_in_range CHECK (
        amount_minor BETWEEN 1 AND 1000000000000000 AND commission_minor >= 0
    ),
    CONSTRAINT net_follows_type CHECK (
        net_minor + commission_minor
            = CASE WHEN type = 'deposit' THEN amount_minor ELSE -amount_minor END
    ),
    CONSTRAINT transfer_has_receiver CHECK ((type = 'transfer') = (to_account_id IS NOT NULL)),
    CONSTRAINT exchange_has_converted_amount CHECK (
        (type = 'exchange') = (to_amount_minor IS NOT NULL)
    ),
    CONSTRAINT void_follows_original CHECK (void_posting_date >= posting_date)
);

CREATE UNIQUE INDEX transactions_by_client_id ON transactions (client_id, business_id);
CREATE UNIQUE INDEX transactions_by_number ON transactions (business_id, sequence_number);

-- One index in list order for each filter. The trailing columns let a scan apply the other
-- filters without reading the table. The account filter uses the primary key of entries.
CREATE INDEX transactions_by_date ON transactions (business_id, posting_date, sequence_number);
CREATE INDEX transactions_by_type
    ON transactions (business_id, type, posting_date, sequence_number);
CREATE INDEX transactions_by_currency
    ON transactions (business_id, currency, posting_date, sequence_number, type, created_by);
CREATE INDEX transactions_by_to_currency
    ON transactions (business_id, to_currency, posting_date, sequence_number, type, created_by)
    WHERE to_currency IS NOT NULL;
CREATE INDEX transactions_by_author ON transactions
    (business_id, created_by, posting_date, sequence_number, type, currency, to_currency);

CREATE INDEX transactions_by_void_date ON transactions (business_id, void_posting_date)
    WHERE void_posting_date IS NOT NULL;
-- The insert that fills the pending list merges it, so a short list keeps that insert quick.
CREATE INDEX transactions_by_memo ON transactions USING gin (memo_ngrams)
    WITH (gin_pending_list_limit = 512) WHERE memo_ngrams IS NOT NULL;

-- One row for each balance effect of a transaction, and one more for each when it is voided.
CREATE TABLE entries (
    business_id uuid NOT NULL,
    transaction_id uuid NOT NULL,
    account_id uuid NOT NULL,
    -- Grows with each entry of the business, so it gives the order of writing.
    version bigint NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
    -- sequence_number, created_by and type are copied from the transaction, for filtering.
    sequence_number bigint NOT NULL,
    created_by uuid NOT NULL,
    type transaction_type NOT NULL,
    posting_date date NOT NULL,
    is_reversal boolean NOT NULL,
    currency text COLLATE "C" NOT NULL,
    -- Covers lists and statements: an account's rows are scattered in the table, adjacent here.
    PRIMARY KEY (account_id, posting_date, sequence_number, is_reversal, currency, type, created_by)
        INCLUDE (transaction_id, amount_minor, version)
);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is not allowed', TG_OP, TG_TABLE_NAME;
END
$$;

CREATE TRIGGER entries_are_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON entries
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER transactions_are_never_deleted BEFORE DELETE OR TRUNCATE ON transactions
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER accounts_are_never_deleted BEFORE DELETE OR TRUNCATE ON accounts
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER staff_members_are_never_deleted BEFORE DELETE OR TRUNCATE ON staff_members
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses (id),
    transaction_id uuid NOT NULL REFERENCES transactions (id),
    position smallint NOT NULL CHECK (position BETWEEN 1 AND 5),
    storage_key text NOT NULL,
    width integer NOT NULL CHECK (width > 0),
    height integer NOT NULL CHECK (height > 0),
    created_by uuid NOT NULL REFERENCES staff_members (id),
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (transaction_id, position)
);
