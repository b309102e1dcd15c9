DROP TABLE backup_chunks, backups, sign_in_states, accounts;
