<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#60A5FA" android:endColor="#1D4ED8" />
</shape>
