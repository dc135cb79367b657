<resources>
    <string name="app_name">Nogoya</string>
</resources>
