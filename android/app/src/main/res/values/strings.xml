<resources>
    <string name="app_name">Truebow</string>
</resources>
