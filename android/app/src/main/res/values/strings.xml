<resources>
    <string name="app_name">Wrenchwell</string>
</resources>
