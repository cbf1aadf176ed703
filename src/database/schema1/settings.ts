export const SETTINGS_TABLES = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  is_onboarding_complete INTEGER NOT NULL DEFAULT 0 CHECK (is_onboarding_complete IN (0, 1)),
  partner_product_user INTEGER NOT NULL DEFAULT 0 CHECK (partner_product_user IN (0, 1)),
  doctor_email TEXT,
  notifications_allowed INTEGER NOT NULL DEFAULT 0 CHECK (notifications_allowed IN (0, 1)),
  theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
  last_backup_at INTEGER,
  backup_notice_dismissed_at INTEGER
) STRICT;

INSERT INTO settings (id) VALUES (1);
`;
