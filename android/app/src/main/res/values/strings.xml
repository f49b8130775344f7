<resources>
    <string name="app_name">Wrenway</string>
</resources>
