<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. An include element excludes every other file. -->
<full-backup-content>
  <include domain="file" path="sync-envelope.json" />
</full-backup-content>
