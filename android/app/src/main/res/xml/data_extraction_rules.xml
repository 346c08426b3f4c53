<?xml version="1.0" encoding="utf-8"?>
<!--
  Label templates and settings are in AsyncStorage's database. The access token is in the "file"
  domain, which is excluded because it is not listed.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
