<resources>
    <string name="app_name">Foldline</string>
</resources>
