<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Another device cannot decrypt SecureStore's values. -->
<full-backup-content>
  <include domain="database" path="." />
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore.xml" />
</full-backup-content>
