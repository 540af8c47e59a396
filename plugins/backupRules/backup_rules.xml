<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only databases: keys and pending alarms belong to one phone. -->
<full-backup-content>
    <include domain="database" path="." />
</full-backup-content>
