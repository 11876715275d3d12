<resources>
    <string name="app_name">Firmpost</string>
</resources>
