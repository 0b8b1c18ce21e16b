-- Exponents are stored, so that a dependency update can never rescale stored amounts.
CREATE TABLE currencies (
    code text PRIMARY KEY CHECK (code ~ '^[A-Z]{3}$'),
    exponent smallint NOT NULL CHECK (exponent BETWEEN 0 AND 3)
);

-- ISO 4217 list one, published 2026-01-01, without metals, funds and units of account.
INSERT INTO currencies (code, exponent) VALUES
    ('AED', 2), ('AFN', 2), ('ALL', 2), ('AMD', 2), ('AOA', 2), ('ARS', 2), ('AUD', 2), ('AWG', 2),
    ('AZN', 2), ('BAM', 2), ('BBD', 2), ('BDT', 2), ('BHD', 3), ('BIF', 0), ('BMD', 2), ('BND', 2),
    ('BOB', 2), ('BRL', 2), ('BSD', 2), ('BTN', 2), ('BWP', 2), ('BYN', 2), ('BZD', 2), ('CAD', 2),
    ('CDF', 2), ('CHF', 2), ('CLP', 0), ('CNY', 2), ('COP', 2), ('CRC', 2), ('CUP', 2), ('CVE', 2),
    ('CZK', 2), ('DJF', 0), ('DKK', 2), ('DOP', 2), ('DZD', 2), ('EGP', 2), ('ERN', 2), ('ETB', 2),
    ('EUR', 2), ('FJD', 2), ('FKP', 2), ('GBP', 2), ('GEL', 2), ('GHS', 2), ('GIP', 2), ('GMD', 2),
    ('GNF', 0), ('GTQ', 2), ('GYD', 2), ('HKD', 2), ('HNL', 2), ('HTG', 2), ('HUF', 2), ('IDR', 2),
    ('ILS', 2), ('INR', 2), ('IQD', 3), ('IRR', 2), ('ISK', 0), ('JMD', 2), ('JOD', 3), ('JPY', 0),
    ('KES', 2), ('KGS', 2), ('KHR', 2), ('KMF', 0), ('KPW', 2), ('KRW', 0), ('KWD', 3), ('KYD', 2),
    ('KZT', 2), ('LAK', 2), ('LBP', 2), ('LKR', 2), ('LRD', 2), ('LSL', 2), ('LYD', 3), ('MAD', 2),
    ('MDL', 2), ('MGA', 2), ('MKD', 2), ('MMK', 2), ('MNT', 2), ('MOP', 2), ('MRU', 2), ('MUR', 2),
    ('MVR', 2), ('MWK', 2), ('MXN', 2), ('MYR', 2), ('MZN', 2), ('NAD', 2), ('NGN', 2), ('NIO', 2),
    ('NOK', 2), ('NPR', 2), ('NZD', 2), ('OMR', 3), ('PAB', 2), ('PEN', 2), ('PGK', 2), ('PHP', 2),
    ('PKR', 2), ('PLN', 2), ('PYG', 0), ('QAR', 2), ('RON', 2), ('RSD', 2), ('RUB', 2), ('RWF', 0),
    ('SAR', 2), ('SBD', 2), ('SCR', 2), ('SDG', 2), ('SEK', 2), ('SGD', 2), ('SHP', 2), ('SLE', 2),
    ('SOS', 2), ('SRD', 2), ('SSP', 2), ('STN', 2), ('SVC', 2), ('SYP', 2), ('SZL', 2), ('THB', 2),
    ('TJS', 2), ('TMT', 2), ('TND', 3), ('TOP', 2), ('TRY', 2), ('TTD', 2), ('TWD', 2), ('TZS', 2),
    ('UAH', 2), ('UGX', 0), ('USD', 2), ('UYU', 2), ('UZS', 2), ('VED', 2), ('VES', 2), ('VND', 0),
    ('VUV', 0), ('WST', 2), ('XAF', 0), ('XCD', 2), ('XCG', 2), ('XOF', 0), ('XPF', 0), ('YER', 2),
    ('ZAR', 2), ('ZMW', 2), ('ZWG', 2);

CREATE TABLE businesses (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    main_currency text NOT NULL REFERENCES currencies,
    -- The active currencies, in the owner's order.
    currencies text[] NOT NULL,
    time_zone text NOT NULL,
    default_commissions jsonb NOT NULL DEFAULT '[]',
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT main_currency_is_active CHECK (main_currency = ANY (currencies))
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TYPE staff_role AS ENUM ('owner', 'staff');
CREATE TYPE staff_status AS ENUM ('invited', 'active', 'disabled');

CREATE TABLE staff_members (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses,
    -- Null until the invitation is accepted.
    user_id uuid UNIQUE REFERENCES users,
    email text NOT NULL,
    display_name text NOT NULL DEFAULT '',
    role staff_role NOT NULL,
    can_void boolean NOT NULL DEFAULT false,
    status staff_status NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (business_id, email),
    CONSTRAINT owner_has_every_right CHECK (role <> 'owner' OR (status = 'active' AND can_void)),
    CONSTRAINT active_member_has_user CHECK (status <> 'active' OR user_id IS NOT NULL)
);

-- Revoking a session deletes its row.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    device_name text,
    -- The latest refresh token generation that the client has presented.
    used_generation integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    generation integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX refresh_tokens_session_id ON refresh_tokens (session_id);

CREATE TYPE code_purpose AS ENUM ('invitation', 'password_reset');
CREATE TYPE language_code AS ENUM ('en', 'ar', 'he');

CREATE TABLE one_time_codes (
    code_hash bytea PRIMARY KEY,
    purpose code_purpose NOT NULL,
    email text NOT NULL,
    -- Null for an owner's invitation and for a password reset.
    staff_id uuid UNIQUE REFERENCES staff_members,
    language language_code NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX one_time_codes_email ON one_time_codes (email);

-- The bodies hold the code in clear text, so a row is deleted once it is sent or its code is void.
CREATE TABLE mail_queue (
    code_hash bytea PRIMARY KEY REFERENCES one_time_codes ON DELETE CASCADE,
    recipient text NOT NULL,
    subject text NOT NULL,
    text_body text NOT NULL,
    html_body text NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TYPE attempt_kind AS ENUM ('wrong_password', 'wrong_code', 'reset_request');

-- Rate limits count these rows, so they hold across instances and restarts.
CREATE TABLE limited_attempts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind attempt_kind NOT NULL,
    email text,
    client_address text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX limited_attempts_email ON limited_attempts (email);
CREATE INDEX limited_attempts_client_address ON limited_attempts (client_address);
