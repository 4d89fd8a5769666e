<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8, which cannot distinguish a cloud backup from a device transfer. -->
<full-backup-content>
    <include domain="database" path="AsyncStorage" />
    <include domain="database" path="AsyncStorage-wal" />
</full-backup-content>
