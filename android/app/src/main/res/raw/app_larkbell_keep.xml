<!-- Sounds are looked up by name, so resource shrinking would see no reference to them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*" />
