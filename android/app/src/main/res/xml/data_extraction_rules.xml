<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Above 25 MB Android skips the whole cloud backup, so it excludes documents and photos. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
