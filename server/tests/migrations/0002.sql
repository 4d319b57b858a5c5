INSERT INTO holidays (organization_id, date, name) VALUES (md5('organization')::uuid, '2027-05-03', 'May Day');

INSERT INTO leave_types (id, organization_id, name, allow_half_day, position, default_entitlement, max_carry_over)
VALUES (md5('leave type')::uuid, md5('organization')::uuid, 'Annual leave', true, 0, 25, 5);

INSERT INTO leave_balances (user_id, leave_type_id, year, entitled, carried_over, used, pending)
VALUES (md5('employee')::uuid, md5('leave type')::uuid, 2027, 25, 0, 0, 2);

INSERT INTO leave_requests (id, organization_id, user_id, leave_type_id, start_date, end_date, half_day,
                            weekend_days, working_dates, days, reason, status, created_at, waiting_since)
VALUES (md5('leave request')::uuid, md5('organization')::uuid, md5('employee')::uuid, md5('leave type')::uuid,
        '2027-06-07', '2027-06-08', false, '{6,7}', '{2027-06-07,2027-06-08}', 2, 'Trip', 'pending', now(), now());

INSERT INTO leave_requests (id, organization_id, user_id, leave_type_id, start_date, end_date, half_day,
                            weekend_days, working_dates, days, reason, status, created_at, withdrawal_status)
SELECT md5(name)::uuid, md5('organization')::uuid, md5('employee')::uuid, md5('leave type')::uuid,
       '2020-03-02', '2020-03-02', false, '{6,7}', '{2020-03-02}', 1, '', 'withdrawn', '2020-02-01', 'approved'
FROM unnest(ARRAY['audited withdrawal', 'unaudited withdrawal']) AS name;

INSERT INTO delegations (id, organization_id, delegator_id, delegate_id, start_date, end_date, created_at)
VALUES (md5('delegation')::uuid, md5('organization')::uuid, md5('manager')::uuid, md5('employee')::uuid,
        '2020-01-06', '2020-01-10', now());
