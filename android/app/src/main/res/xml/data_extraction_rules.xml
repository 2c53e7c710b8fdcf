<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <!-- The app recreates the reference database, and Keystore keys do not transfer. -->
    <exclude domain="file" path="reference" />
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
  </device-transfer>
</data-extraction-rules>
