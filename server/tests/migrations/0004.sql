INSERT INTO form_drafts (id, organization_id, definition)
VALUES (md5('form draft')::uuid, md5('organization')::uuid,
        '{"name": "Order", "description": "", "category": "Finance", "icon": "cart", "fields": [], "chain": []}');

INSERT INTO staged_imports (id, organization_id, upload, created_at)
VALUES (md5('staged import')::uuid, md5('organization')::uuid, '{}', now());

INSERT INTO invitations (user_id, requested_by_id) VALUES (md5('employee')::uuid, md5('manager')::uuid);
