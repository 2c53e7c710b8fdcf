<resources>
  <string name="app_name">Farflung</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
</resources>