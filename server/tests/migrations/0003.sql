INSERT INTO forms (id, organization_id, name, description, category, icon, is_active, version)
VALUES (md5('form')::uuid, md5('organization')::uuid, 'Claim', '', 'Finance', 'receipt', true, 1);

INSERT INTO form_versions (form_id, version, fields, chain, published_at)
VALUES (md5('form')::uuid, 1, '[{"key": "purpose", "label": "Purpose", "type": "text", "required": true}]',
        '[{"approver": "manager"}]', now());

INSERT INTO flow_counters (organization_id, last_number) VALUES (md5('organization')::uuid, 1002);

INSERT INTO flows (id, organization_id, initiator_id, form_id, form_version, form_name, status, number, "values",
                   title, assignee_id, assigned_at, initiator_manager_id, history_user_ids, updated_at,
                   created_at, submitted_at, finished_at)
VALUES
    (md5('cancelled flow')::uuid, md5('organization')::uuid, md5('employee')::uuid, md5('form')::uuid, 1, 'Claim',
     'cancelled', 1001, '{"purpose": "Taxi"}', 'Taxi', NULL, NULL, md5('manager')::uuid,
     ARRAY[md5('employee')::uuid], now(), now(), now(), now()),
    (md5('pending flow')::uuid, md5('organization')::uuid, md5('employee')::uuid, md5('form')::uuid, 1, 'Claim',
     'pending', 1002, '{"purpose": "Lunch"}', 'Lunch', md5('manager')::uuid, now(), md5('manager')::uuid,
     NULL, now(), now(), now(), NULL),
    (md5('draft')::uuid, md5('organization')::uuid, md5('employee')::uuid, md5('form')::uuid, 1, 'Claim',
     'draft', NULL, '{"purpose": "Hotel"}', 'Hotel', NULL, NULL, NULL, NULL, now(), now(), NULL, NULL);

INSERT INTO flow_steps (id, flow_id, position, status, assignee_id, skip_reason, assigned_at)
VALUES
    (md5('skipped step')::uuid, md5('cancelled flow')::uuid, 1, 'skipped', md5('manager')::uuid, 'flow_cancelled', now()),
    (md5('pending step')::uuid, md5('pending flow')::uuid, 1, 'pending', md5('manager')::uuid, NULL, now());

INSERT INTO step_reassignments (step_id, actor_id, from_user_id, to_user_id, is_by_administrator, created_at)
VALUES (md5('skipped step')::uuid, md5('manager')::uuid, md5('employee')::uuid, md5('manager')::uuid, true, now());

INSERT INTO flow_history_entries (flow_id, user_id, form_id, status, finished_at)
VALUES (md5('cancelled flow')::uuid, md5('employee')::uuid, md5('form')::uuid, 'cancelled', now());

INSERT INTO attachments (id, owner_type, owner_id, uploader_id, is_linked, name, mime_type, size_bytes, file_id,
                         created_at)
VALUES (md5('attachment')::uuid, 'leave', md5('leave request')::uuid, md5('employee')::uuid, true, 'Note.pdf',
        'application/pdf', 100, md5('file')::uuid, now());
