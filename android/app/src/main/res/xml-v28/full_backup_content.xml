<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Equivalent to data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="AsyncStorage" />
    <include domain="database" path="AsyncStorage-wal" />
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
