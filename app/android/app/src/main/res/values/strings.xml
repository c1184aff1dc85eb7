<resources>
    <string name="app_name">Marea</string>
</resources>
