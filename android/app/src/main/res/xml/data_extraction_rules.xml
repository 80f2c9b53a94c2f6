<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. An include element excludes every other file. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="sync-envelope.json" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="sync-envelope.json" />
  </device-transfer>
</data-extraction-rules>
