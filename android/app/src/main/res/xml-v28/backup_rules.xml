<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. -->
<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="sharedpref" path="." requireFlags="deviceToDeviceTransfer" />
  <!-- The app recreates the reference database, and Keystore keys do not transfer. -->
  <exclude domain="file" path="reference" />
  <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
</full-backup-content>
