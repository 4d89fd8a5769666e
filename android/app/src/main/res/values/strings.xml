<resources>
    <string name="app_name" translatable="false">Semestra</string>
</resources>
