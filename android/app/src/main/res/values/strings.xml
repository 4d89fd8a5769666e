<resources>
    <string name="app_name">Semestra</string>
</resources>
