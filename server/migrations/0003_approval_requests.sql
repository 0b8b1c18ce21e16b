CREATE TYPE approval_status AS ENUM ('pending', 'approved', 'declined');

-- A transaction that waits for the owner to allow a negative balance. It affects no balance.
CREATE TABLE approval_requests (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses (id),
    client_id uuid NOT NULL,
    -- The body to post on approval.
    request jsonb NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts (id),
    to_account_id uuid REFERENCES accounts (id),
    commission_minor bigint NOT NULL,
    net_minor bigint NOT NULL,
    to_amount_minor bigint,
    created_by uuid NOT NULL REFERENCES staff_members (id),
    created_at timestamptz NOT NULL DEFAULT now(),
    decision approval_status NOT NULL DEFAULT 'pending',
    decided_by uuid REFERENCES staff_members (id),
    decided_at timestamptz,
    decline_reason text,
    UNIQUE (client_id, business_id),
    CONSTRAINT decision_has_author CHECK (
        num_nulls(decided_by, decided_at) = CASE WHEN decision = 'pending' THEN 2 ELSE 0 END
    ),
    CONSTRAINT decline_has_reason CHECK ((decision = 'declined') = (decline_reason IS NOT NULL))
);

-- Ids are time-ordered, so this index is in list order.
CREATE INDEX approval_requests_by_business ON approval_requests (business_id, id, decision);
