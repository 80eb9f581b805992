-- The tokens of these sessions are in cookies, which browsers send to every port of the host.
DELETE FROM logins WHERE device_name = 'Management pages' AND expires_at IS NOT NULL;
