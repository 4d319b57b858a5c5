-- Ids are md5(name)::uuid, so that later revisions and the tests can refer to them.
INSERT INTO organizations (id, name, time_zone, weekend_days)
VALUES (md5('organization')::uuid, 'Alder', 'UTC', '{6,7}');

INSERT INTO users (id, organization_id, name, email, manager_id, role, is_active, language,
                   is_notification_mail_enabled, password_hash, created_at)
VALUES
    (md5('manager')::uuid, md5('organization')::uuid, 'Tom Reyes', 'tom@example.com', NULL,
     'admin', true, 'en', true, current_setting('test.password_hash'), now()),
    (md5('employee')::uuid, md5('organization')::uuid, 'Maya Okafor', 'maya@example.com', md5('manager')::uuid,
     'employee', true, 'en', true, current_setting('test.password_hash'), now());

INSERT INTO devices (id, user_id, label, platform, session_id, created_at, last_seen_at)
SELECT id, id, 'iPhone 16', 'ios', id, now(), now() FROM users;

INSERT INTO challenges (id, purpose, user_id, code_hash, attempt_count, sent_at, expires_at)
VALUES (md5('challenge')::uuid, 'sign_in', md5('manager')::uuid, 'hash', 0, now(), now());

INSERT INTO attempt_counters (kind, email, attempt_count, expires_at)
VALUES ('password', 'nobody@example.com', 1, now());

INSERT INTO audit_entries (id, organization_id, actor_id, action, details, created_at)
VALUES (md5('audit entry')::uuid, md5('organization')::uuid, md5('employee')::uuid, 'user.signed_in', '{}', now());

INSERT INTO audit_entries (id, organization_id, actor_id, action, target_id, details, created_at)
SELECT gen_random_uuid(), md5('organization')::uuid, md5('employee')::uuid, action,
       md5('audited withdrawal')::uuid, '{}', created_at::timestamptz
FROM (VALUES
    ('leave.withdrawal_requested', '2020-02-03 09:00Z'),
    ('leave.withdrawal_cancelled', '2020-02-04 09:00Z'),
    ('leave.withdrawal_requested', '2020-02-05 09:00Z'),
    ('leave.withdrawal_approved', '2020-02-06 09:00Z')
) AS entries (action, created_at);

INSERT INTO notifications (id, user_id, kind, ref_type, ref_id, is_read, created_at)
VALUES (md5('notification')::uuid, md5('employee')::uuid, 'inbox_digest', 'inbox', md5('employee')::uuid,
        false, now());
