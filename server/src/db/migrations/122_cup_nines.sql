update series set options = '{"nassau": false}'::jsonb || options;
